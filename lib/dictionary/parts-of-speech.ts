const LABELS = new Map(
  Object.entries({
    "adj-f": "describes a noun",
    "adj-i": "i-adjective",
    "adj-ix": "i-adjective (like いい)",
    "adj-kari": "classical adjective",
    "adj-ku": "classical adjective",
    "adj-na": "na-adjective",
    "adj-nari": "classical na-adjective",
    "adj-no": "noun that takes の",
    "adj-pn": "goes before a noun",
    "adj-shiku": "classical adjective",
    "adj-t": "taru-adjective",
    adv: "adverb",
    "adv-to": "adverb that takes と",
    aux: "auxiliary",
    "aux-adj": "auxiliary adjective",
    "aux-v": "auxiliary verb",
    conj: "conjunction",
    cop: "copula",
    ctr: "counter",
    exp: "expression",
    int: "interjection",
    n: "noun",
    "n-adv": "adverbial noun",
    "n-pr": "proper noun",
    "n-pref": "noun used as a prefix",
    "n-suf": "noun used as a suffix",
    "n-t": "noun of time",
    num: "number",
    pn: "pronoun",
    pref: "prefix",
    prt: "particle",
    suf: "suffix",
    unc: "unclassified",
    "v-unspec": "verb",
    vi: "intransitive",
    vk: "irregular verb (来る)",
    vn: "classical irregular verb",
    vr: "classical irregular verb",
    vs: "verb with する",
    "vs-c": "classical verb in す",
    "vs-i": "irregular verb (する)",
    "vs-s": "verb in する",
    vt: "transitive",
    vz: "verb in ずる",
  }),
)

/** The verb codes that go on to name a last syllable, such as v5k. */
const FAMILIES = new Map([
  ["v1", "ichidan verb"],
  ["v2", "classical nidan verb"],
  ["v4", "classical yodan verb"],
  ["v5", "godan verb"],
])

/** JMdict's code in plain English. A code that a newer JMdict adds is shown as it is. */
export function describePartOfSpeech(code: string): string {
  return LABELS.get(code) ?? FAMILIES.get(code.slice(0, 2)) ?? code
}
