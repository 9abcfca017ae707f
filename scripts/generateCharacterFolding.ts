/** Regenerates the character table of the search key, which the server also writes into the feed. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Converter } from 'opencc-js';

import { backendDirectory } from './environment';

// CJK Unified Ideographs. The extension blocks would double the table, and keyboards rarely offer them.
const FIRST_CODE_POINT = 0x4e00;
const LAST_CODE_POINT = 0x9fff;

/** Variant and standard form, for spellings in Hong Kong names that OpenCC keeps apart. */
const LOCAL_VARIANTS = new Map(
  (
    '茘荔 峯峰 臺台 滙匯 恆恒 邨村 敎教 硏研 靑青 淸清 鷄雞 綫線 舖鋪 舘館 麪麵 麫麵 裡裏 ' +
    '衞衛 啓啟 羣群 牀床 塲場 厦廈 栢柏 堃坤 昇升 陞升 徳德 菓果 ' +
    '窰窯 氷冰 荳豆 廸迪 畧略 鍾鐘 甁瓶 凼氹 劵券'
  )
    .split(' ')
    .map((pair) => [pair[0], pair[1]]),
);

const convertToSimplified = Converter({ from: 'hk', to: 'cn' });

function isInRange(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return FIRST_CODE_POINT <= codePoint && codePoint <= LAST_CODE_POINT;
}

/** Converts until the result no longer changes, so that folding a folded text changes nothing. */
function foldCharacter(character: string): string {
  const converted = convertToSimplified(LOCAL_VARIANTS.get(character) ?? character);
  return converted === character || !isInRange(converted) ? character : foldCharacter(converted);
}

function buildFoldingTable(): Record<string, string> {
  const table: Record<string, string> = {};
  for (let codePoint = FIRST_CODE_POINT; codePoint <= LAST_CODE_POINT; codePoint++) {
    const character = String.fromCodePoint(codePoint);
    const folded = foldCharacter(character);
    if (folded !== character) {
      table[character] = folded;
    }
  }
  return table;
}

writeFileSync(
  path.join(backendDirectory, 'src/dimgo/character_folding.json'),
  JSON.stringify(buildFoldingTable()) + '\n',
);
