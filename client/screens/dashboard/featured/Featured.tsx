import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Dashboard } from "@shared/schemas/dashboard";
import { deferred } from "@/components/deferred";
import { Skeleton } from "@/components/Loading";
import { QueryView } from "@/components/QueryView";
import { StateMessage } from "@/components/StateMessage";
import { useOpenItem } from "../navigation";
import { Section } from "../Section";
import { SectionSkeleton } from "../skeletons";
import { useUnended } from "../useUnended";
import { CarouselFrame, ROW } from "./CarouselFrame";
import { FeaturedCard } from "./FeaturedCard";
import { CARD_HEIGHT, type CarouselProps, useTrack } from "./track";

interface Props {
  query: UseQueryResult<Dashboard>;
  /** The countdown is up, so the carousel's code may have the connection. */
  settled: boolean;
}

/** The same cards, turned by the arrows alone, until the code for gestures has come. */
function StillCarousel({ items, chosen, choose, onOpen }: CarouselProps): ReactElement {
  const { cardWidth, length, stops } = useTrack(items.length);
  const at = Math.min(chosen, stops.length - 1);
  return (
    <CarouselFrame at={at} stops={stops.length} onMove={choose}>
      <View style={[ROW, { width: length, transform: [{ translateX: -(stops[at] ?? 0) }] }]}>
        {items.map((item, index) => (
          <FeaturedCard
            key={item.id}
            item={item}
            index={index}
            width={cardWidth}
            onPress={() => onOpen(item)}
          />
        ))}
      </View>
    </CarouselFrame>
  );
}

// If the code never comes, the cards are still worth more than an error.
const Carousel = deferred(
  () =>
    import("./Carousel").then(
      (code) => code.Carousel,
      () => StillCarousel,
    ),
  {
    placeholder: (props: CarouselProps) => <StillCarousel {...props} />,
  },
);

export function Featured({ query, settled }: Props): ReactElement {
  const items = useUnended(query.data?.featured ?? [], query.refetch);
  const open = useOpenItem(query.dataUpdatedAt);
  const [chosen, choose] = useState(0);
  const Row = settled && items.length > 1 ? Carousel : StillCarousel;
  if (query.isPending)
    return (
      <SectionSkeleton testID="featured">
        <Skeleton height={CARD_HEIGHT} />
      </SectionSkeleton>
    );
  return (
    <Section title="Featured" testID="featured">
      <QueryView query={query} compact>
        {() =>
          items.length === 0 ? (
            <StateMessage
              compact
              icon="star-outline"
              tone="gold"
              message="Nothing featured yet"
              hint="Highlighted events and news will appear here."
            />
          ) : (
            <Row items={items} chosen={chosen} choose={choose} onOpen={open} />
          )
        }
      </QueryView>
    </Section>
  );
}
