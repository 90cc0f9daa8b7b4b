import { COURSES, OPEN_FRETS, toggleFret, type Position } from '../theory/neck';
import { courseOf } from '../theory/tuning';
import type { NeckLayout } from './layout';

export interface Touch {
  id: number;
  x: number;
  y: number;
}

interface Finger {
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

  down({ id, x, y }: Touch, layout: NeckLayout): number[] {
    const string = nearestString(y, layout);
    const column = Math.max(0, Math.floor(x / layout.fretWidth));
    const held =
      column < layout.fretCount
        ? { course: courseOf(string), fret: layout.firstFret + column }
        : null;
    this.fingers.set(id, {
      y,
      held,
      played: false,
      landedOn: held ? null : string,
    });
    return held ? [] : this.sound([string]);
  }

  move({ id, y }: Touch, { stringY, courseHeight }: NeckLayout): number[] {
    const finger = this.fingers.get(id);
    // A fretting finger may wander; one that leaves its course is strumming over the frets.
    if (
      !finger ||
      (finger.held && Math.abs(y - finger.y) < 0.8 * courseHeight)
    ) {
      return [];
    }
    const from = finger.y;
    const crossed = stringY.flatMap((at, string) =>
      at < from !== at < y ? [string] : [],
    );
    if (y > from) {
      crossed.reverse();
    }
    const strings = crossed[0] === finger.landedOn ? crossed.slice(1) : crossed;
    this.fingers.set(id, {
      y,
      held: null,
      played: false,
      landedOn: crossed.length > 0 ? null : finger.landedOn,
    });
    return this.sound(strings);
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
    return [nearestString(finger.y, layout)];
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

function nearestString(y: number, { stringY }: NeckLayout): number {
  const distances = stringY.map(at => Math.abs(at - y));
  return distances.indexOf(Math.min(...distances));
}
