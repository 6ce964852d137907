import { type ReactElement, useState } from "react";
import { STATES } from "@shared/states";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { ResourceName } from "@/navigation/adminTypes";
import type { ScreenProps } from "@/navigation/types";
import { type Stored, useItemToEdit } from "@/queries/adminContent";
import { useHomeState } from "@/stores/settings";
import { AdminListScreen } from "./AdminListScreen";
import { ResourceGate } from "./components/ResourceGate";
import { Editor } from "./editor/Editor";
import { RESOURCES } from "./resources";

export function AdminNewScreen(props: ScreenProps<"AdminNew">): ReactElement {
  const { collection, state } = props.route.params;
  const homeState = useHomeState();
  // Nothing can be added to a fixed set, so a link that tries shows the set.
  if (RESOURCES[collection]?.listing === "fixed") return <AdminListScreen {...props} />;
  return (
    <ResourceGate name={collection}>
      <Editor
        key={collection}
        collection={collection}
        item={null}
        state={STATES.find((each) => each === state) ?? homeState}
      />
    </ResourceGate>
  );
}

export function AdminEditScreen({ route }: ScreenProps<"AdminEdit">): ReactElement {
  const { collection, id } = route.params;
  return (
    <ResourceGate name={collection}>
      <Opened key={`${collection} ${id}`} collection={collection} id={id} />
    </ResourceGate>
  );
}

function Opened({ collection, id }: { collection: ResourceName; id: string }): ReactElement {
  const { title, store } = RESOURCES[collection];
  const state = useHomeState();
  const query = useItemToEdit(collection, store, id);
  // Held here, because the cache forgets an admin's data when the session runs out.
  const [item, setItem] = useState<Stored>();
  if (!item && query.data) setItem(query.data);
  return item ? (
    <Editor collection={collection} item={item} state={state} />
  ) : (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
