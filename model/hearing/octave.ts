import type { PartialTrack } from './PartialTrack';

/** Partials of one string agree within this; a body resonance or a voice near one does not. */
const SAME_STRING_CENTS = 25;
const LOUD_SHARE = 0.1;

/** The loudest partial that has a clear pitch. */
export function leadPartial(partials: PartialTrack[]): PartialTrack | null {
  let lead: PartialTrack | null = null;
  for (const partial of partials) {
    if (partial.clear && (!lead || partial.level > lead.level)) {
      lead = partial;
    }
  }
  return lead;
}

export function isInStep(partial: PartialTrack, lead: PartialTrack): boolean {
  return (
    partial.clear &&
    Math.abs(partial.quickCents - lead.quickCents) < SAME_STRING_CENTS
  );
}

export function isLoud(partial: PartialTrack, lead: PartialTrack): boolean {
  return partial.level > LOUD_SHARE * lead.level;
}

/** 2 for partials 2 and 4 alone: they are the first two of a note an octave up. */
export function commonOrder(partials: PartialTrack[]): number {
  const lowest = partials[0]?.order ?? 1;
  return partials.every(({ order }) => order % lowest === 0) ? lowest : 1;
}

/**
 * The ratio of a new note's pitch to the one that it was named at, or null
 * while the thump of the attack may be passing for its fundamental.
 */
export function checkName(
  partials: PartialTrack[],
  inAttack: boolean,
): number | null {
  const lead = leadPartial(partials);
  if (!lead) {
    return inAttack ? null : 1;
  }
  const strict = commonOrder(
    partials.filter(partial => isInStep(partial, lead)),
  );
  const lenient = commonOrder(
    partials.filter(
      partial => isInStep(partial, lead) || isLoud(partial, lead),
    ),
  );
  return inAttack && strict !== lenient
    ? null
    : lenient * 2 ** (lead.quickCents / 1200);
}
