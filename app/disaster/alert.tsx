import { type ReactNode, useState } from "react";

import { OfficialWarningsLink } from "@/components/disaster/OfficialWarningsLink";
import { PastedAlert } from "@/components/disaster/PastedAlert";
import { WordPicker } from "@/components/disaster/WordPicker";
import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Segments } from "@/components/ui/Segments";
import { SourceNote } from "@/components/ui/SourceNote";
import { DISASTER_SOURCE } from "@/content/disaster/sources";

const MODE_LABELS = { paste: "붙여 넣기", words: "단어 고르기" };
type Mode = keyof typeof MODE_LABELS;

export default function AlertReaderScreen(): ReactNode {
  const [mode, setMode] = useState<Mode>("paste");
  const [text, setText] = useState("");
  return (
    <Screen title="재난 문자 읽기">
      <ScrollBody>
        <Segments<Mode> labels={MODE_LABELS} value={mode} onChange={setMode} />
        {mode === "paste" ? <PastedAlert text={text} onChange={setText} /> : <WordPicker />}
        <OfficialWarningsLink />
        <ShortcutGroup ids={["shelters", "shelterCards"]} />
        <SourceNote source={DISASTER_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
