import type { Block } from '../../model/lessons/lesson';

/** The room that a letter of a paragraph takes, in square points. */
const LETTER_AREA = 310;
const DIAGRAM = { width: 170, height: 320 };
const OTHER_HEIGHT = 300;

/** About how tall a lesson's block is with the gap after it, before it is drawn. */
export function roughHeight(block: Block, width: number): number {
  switch (block.kind) {
    case 'text':
      return (block.value.en.length * LETTER_AREA) / width;
    case 'chord': {
      const inRow = Math.max(2, Math.floor(width / DIAGRAM.width));
      return DIAGRAM.height * Math.ceil(block.value.split(' ').length / inRow);
    }
    default:
      return OTHER_HEIGHT;
  }
}
