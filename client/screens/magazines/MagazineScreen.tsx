import { type ReactElement, useState } from "react";
import { QueryView } from "@/components/QueryView";
import { ScreenFrame } from "@/components/Screen";
import { orCopy, useCopy } from "@/hooks/useShelf";
import type { ScreenProps } from "@/navigation/types";
import { useMagazine } from "@/queries/publications";
import { magazineShelf } from "./downloads";
import { Reader } from "./Reader";

export function MagazineScreen({ route }: ScreenProps<"Magazine">): ReactElement {
  const query = orCopy(useMagazine(route.params.id), useCopy(magazineShelf, route.params.id));
  const [attempt, setAttempt] = useState(0);
  return (
    <ScreenFrame title={query.data?.issueTitle ?? "Magazine"}>
      <QueryView query={query}>
        {(magazine) => (
          <Reader
            key={`${attempt} ${magazine.pdfUrl}`}
            magazine={magazine}
            onRetry={() => setAttempt(attempt + 1)}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
