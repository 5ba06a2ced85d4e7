import { SHORTCUTS } from "@/constants/shortcuts";
import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import { DISASTER_GUIDES } from "@/content/disaster/guides";
import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { GUIDE_TOPICS } from "@/content/guides/guides";
import { type BundledItem, createLinkItem } from "@/services/search/bundledItem";

export function listGuideItems(): BundledItem[] {
  return [
    ...GUIDE_TOPICS.flatMap(({ icon, hue, guides }) =>
      guides.map(({ id, title, summary, answer, steps, costs, aliases }) => {
        const text = [
          summary,
          answer,
          ...steps.flatMap((step) => [step.title, step.detail]),
          ...costs.map(({ label }) => label),
        ];
        const link = { title, detail: summary, icon, hue };
        return createLinkItem("guide", `/guides/${id}`, link, { aliases, text });
      }),
    ),
    ...DISASTER_GUIDES.map(({ id, title, headline, sections }) => {
      const link = { ...SHORTCUTS.disaster, title, detail: headline };
      const text = sections.flatMap(({ steps }) => steps);
      return createLinkItem("guide", `/disaster/guide/${id}`, link, { text });
    }),
  ];
}

export function listStepItems(): BundledItem[] {
  return CHECKLIST_STEPS.map(({ id, title, summary, detail }) => {
    const link = { ...SHORTCUTS.settlement, title, detail: summary };
    return createLinkItem("step", `/step/${id}`, link, { text: [summary, detail] });
  });
}

/** A row omits the number, since the server can correct it. */
export function listContactItems(): BundledItem[] {
  return [...MAIN_CONTACTS, ...SUPPORT_CONTACTS].map(({ label, number, hours, note }) => {
    const link = { ...SHORTCUTS.emergency, title: label, detail: hours };
    return createLinkItem("contact", link.href, link, { aliases: [number], text: [note] });
  });
}
