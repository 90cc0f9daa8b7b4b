import type { TFunction } from 'i18next';
import {
  COURSES,
  FINGERS,
  MUTED,
  type Finger,
  type Fingering,
  type Position,
} from '../model/theory/neck';

export function describePosition(
  { course, fret }: Position,
  t: TFunction,
): string {
  return t(fret === 0 ? 'music.openCourse' : 'music.position', {
    course: course + 1,
    fret,
  });
}

export function describeFinger(
  { frets, fingers, barre }: Fingering,
  finger: Finger,
  t: TFunction,
): string {
  const name = t(`music.fingers.${finger}`);
  const course = fingers.indexOf(finger);
  if (course < 0) {
    return t('music.fingerFree', { name });
  }
  return barre?.fromCourse === course + 1
    ? t('music.fingerBarre', { name, ...barre })
    : t('music.fingerAt', { name, course: course + 1, fret: frets[course] });
}

export function describeMutes({ frets }: Fingering, t: TFunction): string[] {
  return COURSES.filter(course => frets[course] === MUTED).map(course =>
    t('music.mutedCourse', { course: course + 1 }),
  );
}

export function describeFingering(fingering: Fingering, t: TFunction): string {
  const used = FINGERS.filter(finger => fingering.fingers.includes(finger));
  return (
    [
      ...used.map(finger => describeFinger(fingering, finger, t)),
      ...describeMutes(fingering, t),
    ].join(' ') || t('music.allOpen')
  );
}
