import type { ReactElement } from "react";
import { Spinner } from "@/components/Loading";
import { LoadFailure } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import type { ScreenProps } from "@/navigation/types";
import { useCentres } from "@/queries/centres";
import { CentreDetail } from "./components/CentreDetail";

/** Drawn from the whole list, so that every centre opens offline, opened before or not. */
export function CentreScreen({ route, navigation }: ScreenProps<"Centre">): ReactElement {
  const { data, error, isFetching, dataUpdatedAt, refetch } = useCentres();
  const centre = data?.find(({ id }) => id === route.params.id);
  return (
    <Screen title="Centre" updatedAt={dataUpdatedAt}>
      {centre ? (
        <CentreDetail key={centre.id} centre={centre} />
      ) : isFetching ? (
        <Spinner />
      ) : error ? (
        <LoadFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <StateMessage
          icon="archive-outline"
          tone="gold"
          message="No longer available"
          action={{
            label: "See all centres",
            onPress: () => navigation.popTo("Tabs", { screen: "Centres" }),
          }}
        />
      )}
    </Screen>
  );
}
