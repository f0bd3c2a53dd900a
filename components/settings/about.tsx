import Constants from "expo-constants"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { EDITION } from "@/db/bundled-dictionary"

const FACTS = [
  { title: "Version", text: Constants.expoConfig?.version },
  {
    title: "JMdict and KANJIDIC2",
    text: `The words (edition of ${EDITION.date}) and the kanji are the property of the Electronic Dictionary Research and Development Group (EDRDG), and are shortened and used under its licence, CC BY-SA 4.0.`,
    address: "www.edrdg.org/edrdg/licence.html",
  },
  {
    title: "JMnedict",
    text: "Names and their kinds are the property of the EDRDG, and are selected and used under the same licence. Towns and districts are from Japan Post’s postcode list.",
    address: "www.edrdg.org/enamdict/enamdict_doc.html",
  },
  {
    title: "Mozc",
    text: "Further names, and how common each reading is, are from its dictionary: © 2010–2018 Google Inc., under the BSD 3-Clause licence, and based on IPADIC, © 2000–2003 Nara Institute of Science and Technology, with parts of ICOT Free Software. It comes with no warranty.",
    address: "github.com/google/mozc/blob/master/LICENSE",
  },
  {
    title: "PP-OCRv6",
    text: "Text recognition models by PaddlePaddle, adapted under the Apache License 2.0.",
    address: "github.com/PaddlePaddle/PaddleOCR",
  },
  {
    title: "Tanaka Corpus",
    text: "Word and character statistics are counted from its sentences, which Tatoeba publishes under CC BY 2.0 FR.",
    address: "tatoeba.org",
  },
  {
    title: "Wikipedia Annotated Corpus",
    text: "Readings are also learnt from its sentences, by Kyoto University’s Language Media Lab and Wikipedia’s contributors, under CC BY-SA 4.0.",
    address: "github.com/ku-nlp/WikipediaAnnotatedCorpus",
  },
  {
    title: "Noto Sans JP",
    text: "The Japanese typeface, by Adobe and Google, under the SIL Open Font License 1.1.",
    address: "openfontlicense.org",
  },
]

/** The version, and the credits that the licences of the bundled data ask for. */
export function About() {
  return FACTS.map(({ title, text, address }) => (
    <View key={title} className="gap-0.5 border-rule border-b px-4 py-3">
      <Text className="font-medium">{title}</Text>
      <Text className="text-muted text-sm">{text}</Text>
      {address && (
        <Text selectable className="text-sm">
          {address}
        </Text>
      )}
    </View>
  ))
}
