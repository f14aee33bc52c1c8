/** Finds known names in a text that has no word boundaries. */

export interface NameMention<Value> {
  name: string;
  value: Value;
  /** The text since the preceding mention, and up to the following one. */
  textBefore: string;
  textAfter: string;
}

const MAX_NAME_LENGTH = 14;
const MAX_MENTION_COUNT = 8;

/** Takes the longest name at each index. `findValue` also receives the index after the name. */
export function scanNames<Value>(
  text: string,
  findValue: (name: string, endIndex: number) => Value | undefined,
): NameMention<Value>[] {
  const mentions: NameMention<Value>[] = [];
  let previousEndIndex = 0;
  for (let index = 0; index < text.length && mentions.length < MAX_MENTION_COUNT; index++) {
    for (
      let endIndex = Math.min(text.length, index + MAX_NAME_LENGTH);
      endIndex > index + 1;
      endIndex--
    ) {
      const name = text.slice(index, endIndex);
      const value = findValue(name, endIndex);
      if (value === undefined) continue;
      const textBefore = text.slice(previousEndIndex, index);
      const previous = mentions.at(-1);
      if (previous !== undefined) previous.textAfter = textBefore;
      mentions.push({ name, value, textBefore, textAfter: text.slice(endIndex) });
      previousEndIndex = endIndex;
      index = endIndex - 1;
      break;
    }
  }
  return mentions;
}
