import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { MINUTE } from "@shared/time/wallClock";
import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { InlineMessage } from "@/components/InlineMessage";
import { ListScreen } from "@/components/ListScreen";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { useNow } from "@/hooks/useClock";
import type { AdminParams, ResourceName } from "@/navigation/adminTypes";
import { useAdminList } from "@/queries/adminContent";
import { useHomeState } from "@/stores/settings";
import { ItemCard } from "./components/ItemCard";
import { Outcome } from "./components/Outcome";
import { ResourceGate } from "./components/ResourceGate";
import { SearchBar } from "./components/SearchBar";
import { day, onThisClock } from "./editor/notations";
import { RESOURCES } from "./resources";

export function AdminListScreen({ route }: { route: { params: AdminParams["AdminList"] } }): ReactElement {
  const { collection } = route.params;
  return (
    <ResourceGate name={collection}>
      <List key={collection} collection={collection} />
      <Outcome page={collection} />
    </ResourceGate>
  );
}

function List({ collection }: { collection: ResourceName }): ReactElement {
  const resource = RESOURCES[collection];
  const { title, icon, noun, listing, importer } = resource;
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const [words, setWords] = useState("");
  const [state, setState] = useState(useHomeState());

  const dated = listing === "dated";
  const typedDay = dated && words ? day.read(words) : undefined;
  const from = typedDay?.value ?? onThisClock(now).slice(0, 10);
  const query = useAdminList(collection, resource.store, dated ? { state, from } : { state, q: words });

  const empty = dated
    ? {
        message: `No ${state} days are published from ${day.write(from)}`,
        hint: "Import a timetable to add many at once.",
      }
    : words
      ? { message: `Nothing matches "${words}"` }
      : { message: `No ${title.toLowerCase()} yet`, hint: `Choose "New ${noun}" to add the first.` };

  return (
    <ListScreen
      title={title}
      width={listing === "fixed" ? "column" : "wide"}
      query={query}
      empty={{ icon, ...empty }}
      renderItem={(item, index) => (
        <ItemCard
          title={resource.name(item)}
          detail={resource.detail(item)}
          tags={resource.tags?.(item, now)}
          action={resource.actions?.(item, {
            first: index === 0,
            last: !query.hasNextPage && index + 1 === query.data?.length,
            searching: words !== "",
          })}
          onPress={() => navigation.navigate("AdminEdit", { collection, id: item.id })}
        />
      )}
    >
      {listing !== "fixed" && (
        <SearchBar
          label={dated ? "From date" : "Search"}
          placeholder={dated ? "Today" : undefined}
          onSearch={setWords}
        >
          <Button
            label={`New ${noun}`}
            icon="add"
            onPress={() => navigation.navigate("AdminNew", dated ? { collection, state } : { collection })}
          />
          {importer && (
            <Button
              label="Import"
              icon="cloud-upload-outline"
              variant="secondary"
              onPress={() => navigation.navigate(importer)}
            />
          )}
        </SearchBar>
      )}
      <InlineMessage tone="gold" text={typedDay?.problem} />
      {dated && <ChipGroup label="State" options={STATE_OPTIONS} value={state} onChange={setState} />}
    </ListScreen>
  );
}
