import { COURSES, OPEN_FRETS, toggleFret, type Position } from '../theory/neck';
import { courseOf } from '../theory/tuning';
import { nearestFret, nearestString, type NeckLayout } from './layout';

/** A finger that moves farther than this across the strings is no longer tapping. */
const SWIPE_POINTS = 12;
/** A holding finger keeps its course until it is this many courses from its middle. */
const COURSE_GRIP = 0.7;

export interface Touch {
  id: number;
  x: number;
  y: number;
}

interface Finger {
  /** Where it landed, or where it has strummed to. */
  x: number;
  y: number;
  /** The fret that it holds, or null for a strumming finger. */
  held: Position | null;
  /** Whether the held fret was played before the finger lifted. */
  played: boolean;
  /** The string sounded on landing, which the first crossing must not sound again. */
  landedOn: number | null;
}

/** Turns fingers on the neck into held frets and sounded strings. Each event returns the strings to sound, in order. */
export class NeckTouches {
  private readonly fingers = new Map<number, Finger>();
  private leftPressed = OPEN_FRETS;

  /** For each course, the highest fret that is held or was left pressed. */
  frets(): number[] {
    const held = [...this.fingers.values()].map(finger => finger.held);
    return COURSES.map(course =>
      Math.max(
        this.leftPressed[course],
        ...held.map(each => (each?.course === course ? each.fret : 0)),
      ),
    );
  }

  liftFrets(): void {
    this.leftPressed = OPEN_FRETS;
  }

  /** A finger that lands beside the strings is silent until it crosses one. */
  down({ id, x, y }: Touch, layout: NeckLayout): number[] {
    const { top, bottom, wireX, fretCount } = layout;
    const string = y >= top && y <= bottom ? nearestString(y, layout) : null;
    const held =
      string !== null && x >= wireX[0] && x <= wireX[fretCount]
        ? { course: courseOf(string), fret: nearestFret(x, layout) }
        : null;
    const landedOn = held ? null : string;
    this.fingers.set(id, { x, y, held, played: false, landedOn });
    return landedOn === null ? [] : this.sound([landedOn]);
  }

  move(touch: Touch, layout: NeckLayout): number[] {
    const finger = this.fingers.get(touch.id);
    if (!finger) {
      return [];
    }
    if (finger.held && !isSwipe(finger, touch)) {
      finger.held = slide(finger.held, touch, layout);
      return [];
    }
    const { x, y } = touch;
    const crossed = layout.stringY.flatMap((at, string) =>
      at < finger.y !== at < y ? [string] : [],
    );
    if (y > finger.y) {
      crossed.reverse();
    }
    this.fingers.set(touch.id, {
      x,
      y,
      held: null,
      played: false,
      landedOn: crossed.length > 0 ? null : finger.landedOn,
    });
    return this.sound(crossed.slice(Number(crossed[0] === finger.landedOn)));
  }

  /** A fret tapped without being played stays pressed, or comes up if it was. */
  up(touch: Touch, layout: NeckLayout): number[] {
    const lastCrossed = this.move(touch, layout);
    const finger = this.fingers.get(touch.id);
    this.cancel(touch);
    if (!finger?.held || finger.played) {
      return lastCrossed;
    }
    this.leftPressed = toggleFret(this.leftPressed, finger.held);
    return [2 * finger.held.course + (nearestString(finger.y, layout) % 2)];
  }

  cancel({ id }: Touch): number[] {
    this.fingers.delete(id);
    return [];
  }

  private sound(strings: number[]): number[] {
    for (const finger of this.fingers.values()) {
      finger.played ||= strings.length > 0;
    }
    return strings;
  }
}

/** A finger whose fret has been played is holding, however it moves. */
function isSwipe(finger: Finger, { x, y }: Touch): boolean {
  return (
    !finger.played &&
    Math.abs(y - finger.y) > Math.max(SWIPE_POINTS, Math.abs(x - finger.x))
  );
}

function slide(
  { course }: Position,
  { x, y }: Touch,
  layout: NeckLayout,
): Position {
  const stays =
    Math.abs(y - layout.courseY[course]) < COURSE_GRIP * layout.courseHeight;
  return {
    course: stays ? course : courseOf(nearestString(y, layout)),
    fret: nearestFret(x, layout),
  };
}
