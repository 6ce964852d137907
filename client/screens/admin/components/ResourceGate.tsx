import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import type { ResourceName } from "@/navigation/adminTypes";
import { AdminOnly } from "../AdminOnly";
import { RESOURCES } from "../resources";

/** The name comes from a link, so it may be anything. */
export function ResourceGate({ name, children }: { name: ResourceName; children: ReactNode }): ReactElement {
  return (
    <AdminOnly>
      {Object.keys(RESOURCES).includes(name) ? (
        children
      ) : (
        <Screen title="Admin console">
          <StateMessage icon="help-circle-outline" tone="gold" message="The console has no such page" />
        </Screen>
      )}
    </AdminOnly>
  );
}
