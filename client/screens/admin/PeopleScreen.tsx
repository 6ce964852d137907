import { type ReactElement, useState } from "react";
import type { User } from "@shared/schemas/account";
import { ListScreen } from "@/components/ListScreen";
import { usePeople } from "@/queries/adminMembers";
import { AdminOnly } from "./AdminOnly";
import { ItemCard } from "./components/ItemCard";
import { Outcome } from "./components/Outcome";
import { PersonSheet } from "./components/PersonSheet";
import { SearchBar } from "./components/SearchBar";

export function PeopleScreen(): ReactElement {
  return (
    <AdminOnly title="People">
      <People />
    </AdminOnly>
  );
}

function People(): ReactElement {
  const [words, setWords] = useState("");
  const [open, setOpen] = useState<User | null>(null);
  const query = usePeople(words);
  return (
    <>
      <ListScreen
        title="People"
        width="wide"
        query={query}
        empty={{ icon: "person-outline", message: `Nobody matches "${words}"` }}
        renderItem={(person) => (
          <ItemCard
            title={person.displayName}
            detail={`${person.email} · ${person.homeState}`}
            tags={[person.role === "admin" && { label: "Admin", tone: "gold" }]}
            onPress={() => setOpen(person)}
          />
        )}
      >
        <SearchBar label="Search" placeholder="Name or e-mail address" onSearch={setWords} />
      </ListScreen>
      <Outcome page="people" />
      {open && <PersonSheet person={open} onClose={() => setOpen(null)} />}
    </>
  );
}
