import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";

import { findPublicPlace, PUBLIC_PLACE_KIND_LABELS } from "@/content/places/publicPlaces";
import { idField } from "@/contract/fields";
import { formatHours } from "@/contract/hoursFormat";
import { CATEGORY_NAMES } from "@/contract/places";
import type { Context } from "@/server/context";
import { registerSharePage } from "@/server/services/pages/sharePages";

import { places } from "./tables";
import { IS_LISTED } from "./visibility";

/** Serves a verified listing by its UUID, and a public place by its bundled id. */
export function registerPlaceSharePage(context: Context): void {
  const selectListing = context.db
    .select()
    .from(places)
    .where(and(eq(places.id, sql.placeholder("id")), IS_LISTED))
    .prepare("shared_place");

  registerSharePage(context, {
    url: "/share/places/:id",
    params: z.object({ id: z.string() }),
    templateFile: "share-place.html",
    async loadPage({ id }) {
      const publicPlace = findPublicPlace(id);
      if (publicPlace) {
        const { name_ko, name_ja, kind, address, note, source } = publicPlace;
        return {
          title: name_ko,
          description: `${PUBLIC_PLACE_KIND_LABELS[kind]} · 공공 정보`,
          appPath: `public-places/${id}`,
          values: { name_ja, address, lines: note ? [note] : [], source },
        };
      }

      const [place] = idField.safeParse(id).success ? await selectListing.execute({ id }) : [];
      if (!place) return undefined;
      const { name, name_ja, category, address, phone, korean_spoken } = place;
      const hours = place.opening_hours ? formatHours(place.opening_hours) : "";
      const lines = `${hours}\n${place.hours_text}\n${place.description}`
        .split("\n")
        .filter(Boolean);
      return {
        title: name,
        description: `${CATEGORY_NAMES[category]}${korean_spoken ? " · 한국어가 통해요" : ""}`,
        imagePath: place.photo_urls[0],
        appPath: `place/${place.id}`,
        values: { name_ja, address, phone, lines },
      };
    },
  });
}
