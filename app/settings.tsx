import ALargeSmall from "lucide-react-native/icons/a-large-small"
import BookOpen from "lucide-react-native/icons/book-open"
import Gauge from "lucide-react-native/icons/gauge"
import Move from "lucide-react-native/icons/move"
import { ScrollView } from "react-native"
import { About } from "@/components/settings/about"
import { ClearSavedRow } from "@/components/settings/clear-saved-row"
import { ChoiceRow, SettingGroup, SwitchRow } from "@/components/settings/setting-row"
import { TranslationSetting } from "@/components/settings/translation-setting"
import type { Choice } from "@/components/ui/choice-sheet"
import { Screen } from "@/components/ui/screen"
import type { Settings } from "@/stores/settings"
import { changeSettings, useSettings } from "@/stores/settings"

const MODE_CHOICES: Choice<Settings["defaultMode"]>[] = [
  { value: "word", label: "Word", description: "Whole words, with readings and meanings." },
  { value: "kanji", label: "Kanji", description: "Each kanji, with its on-yomi and kun-yomi." },
]

const DIRECTION_CHOICES: Choice<Settings["defaultDirection"]>[] = [
  { value: "auto", label: "Auto", description: "Told from the print itself." },
  { value: "horizontal", label: "Horizontal", description: "Lines, from top to bottom." },
  { value: "vertical", label: "Vertical", description: "Columns, from right to left." },
]

const LIVE_RATE_CHOICES: Choice<Settings["liveRate"]>[] = [
  { value: "normal", label: "Normal", description: "About twice a second." },
  { value: "saver", label: "Battery saver", description: "Once a second." },
]

export default function SettingsScreen() {
  const settings = useSettings()
  return (
    <Screen title="Settings">
      <ScrollView contentContainerClassName="pb-8">
        <SettingGroup title="Reading">
          <ChoiceRow
            icon={BookOpen}
            title="Default mode"
            choices={MODE_CHOICES}
            chosen={settings.defaultMode}
            onChoose={(defaultMode) => changeSettings({ defaultMode })}
          />
          <ChoiceRow
            icon={Move}
            title="Default direction"
            choices={DIRECTION_CHOICES}
            chosen={settings.defaultDirection}
            onChoose={(defaultDirection) => changeSettings({ defaultDirection })}
          />
          <ChoiceRow
            icon={Gauge}
            title="Live refresh"
            choices={LIVE_RATE_CHOICES}
            chosen={settings.liveRate}
            onChoose={(liveRate) => changeSettings({ liveRate })}
          />
          <SwitchRow
            icon={ALargeSmall}
            label="Romaji shown"
            on={settings.showRomaji}
            onChange={(showRomaji) => changeSettings({ showRomaji })}
          />
        </SettingGroup>
        <SettingGroup title="Your data">
          <TranslationSetting />
          <ClearSavedRow />
        </SettingGroup>
        <SettingGroup title="About">
          <About />
        </SettingGroup>
      </ScrollView>
    </Screen>
  )
}
