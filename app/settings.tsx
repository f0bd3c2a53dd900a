import ALargeSmall from "lucide-react-native/icons/a-large-small"
import BookOpen from "lucide-react-native/icons/book-open"
import Gauge from "lucide-react-native/icons/gauge"
import Move from "lucide-react-native/icons/move"
import { ScrollView } from "react-native"
import { About } from "@/components/settings/about"
import { ChoiceRow } from "@/components/settings/choice-row"
import { DIRECTION_CHOICES, LIVE_RATE_CHOICES, MODE_CHOICES } from "@/components/settings/choices"
import { ClearSavedRow } from "@/components/settings/clear-saved-row"
import { SettingGroup, SwitchRow } from "@/components/settings/setting-row"
import { TranslationRow } from "@/components/settings/translation-row"
import { Screen } from "@/components/ui/screen"
import { changeSettings, useSettings } from "@/stores/settings"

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
          <TranslationRow />
          <ClearSavedRow />
        </SettingGroup>
        <SettingGroup title="About">
          <About />
        </SettingGroup>
      </ScrollView>
    </Screen>
  )
}
