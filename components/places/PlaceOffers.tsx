import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Place } from "@/contract/places";
import { openLink } from "@/hooks/navigation/openLink";
import { formatPrice } from "@/services/places/placeFormat";

/** Shown beside a link, so that a reader sees where it leads. */
function getHost(url: string): string | undefined {
  return url.split(/[/?#\\]/)[2];
}

/** The price list and the links of `place`, each only if it has any. */
export function PlaceOffers({ place }: { place: Place }): ReactNode {
  const { prices, booking_url, website_url, instagram } = place;
  const links = [
    { title: "예약하기", url: booking_url, detail: getHost(booking_url) },
    { title: "홈페이지", url: website_url, detail: getHost(website_url) },
    {
      title: "인스타그램",
      url: instagram && `https://www.instagram.com/${instagram}/`,
      detail: `@${instagram}`,
    },
  ].filter(({ url }) => url);

  return (
    <>
      {prices.length > 0 && (
        <Section title="가격">
          <RowGroup>
            {prices.map(({ name, yen }, index) => (
              <Row key={index} title={name} value={formatPrice(yen)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {links.length > 0 && (
        <RowGroup>
          {links.map(({ title, url, detail }) => (
            <Row
              key={title}
              title={title}
              detail={detail}
              ink="tint"
              leading={<Icon name="external" size={22} />}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
