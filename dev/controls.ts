import { sequence } from '../model/range';
import { COURSE_COUNT } from '../model/theory/tuning';
import type { BrowserMicrophone, Source } from './ports/BrowserMicrophone';
import type { BrowserSystem } from './ports/BrowserSystem';
import { storedTuning } from './storedTuning';
import { VirtualCharango } from './VirtualCharango';

function element<Type extends HTMLElement = HTMLInputElement>(
  selector: string,
): Type {
  return document.querySelector(selector) as Type;
}

function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Wires up the test controls beside the app. */
export function connectControls(
  microphone: BrowserMicrophone,
  system: BrowserSystem,
): void {
  const charango = new VirtualCharango(microphone, storedTuning);

  function choose(source: Source): void {
    element(`#source [value=${source}]`).checked = true;
    if (microphone.source !== source) {
      // As on a phone, where access changes while the app is away.
      system.emit('background');
      microphone.switchTo(source);
      setTimeout(() => system.emit('foreground'));
    }
  }

  /** Gives the app a moment to start listening if the source has only now changed. */
  function playVirtually(play: () => void): void {
    const delayMs = microphone.source === 'virtual' ? 0 : 400;
    choose('virtual');
    setTimeout(play, delayMs);
  }

  element('#source').onchange = event =>
    choose((event.target as HTMLInputElement).value as Source);
  element('#call').onchange = () =>
    system.emit(element('#call').checked ? 'interrupted' : 'interruptionEnded');
  element('#wav').onchange = () => {
    const file = element('#wav').files?.[0];
    element('#wav-error').textContent = '';
    if (file) {
      playVirtually(() =>
        charango.playFile(file).catch(() => {
          element('#wav-error').textContent =
            `${file.name} is not a sound file that this browser can read.`;
        }),
      );
    }
  };

  const stroke = (textContent: string, play: () => void): HTMLButtonElement =>
    create('button', { textContent, onclick: () => playVirtually(play) });

  const pegs = charango.cents.map((cents, string) => {
    const slider = create('input', {
      type: 'range',
      min: '-150',
      max: '150',
      ariaLabel: `Peg ${string + 1}`,
    });
    const field = create('input', {
      type: 'number',
      ariaLabel: `Cents ${string + 1}`,
    });
    function turn(to: number, from?: HTMLInputElement): void {
      charango.turn(string, to);
      for (const input of [slider, field].filter(each => each !== from)) {
        input.valueAsNumber = to;
      }
    }
    for (const input of [slider, field]) {
      input.oninput = () => turn(input.valueAsNumber || 0, input);
    }
    turn(cents);
    element('#strings')
      .appendChild(create('div'))
      .append(
        stroke(`Pluck ${string + 1}`, () => charango.pluck(string)),
        slider,
        field,
      );
    return turn;
  });

  element('#pairs').append(
    ...sequence(COURSE_COUNT).map(course =>
      stroke(`Pair ${course + 1}`, () =>
        charango.pluck(2 * course + 1, 2 * course),
      ),
    ),
  );
  element('#all').append(
    stroke('Strum down', () => charango.strum('down')),
    stroke('Strum up', () => charango.strum('up')),
    stroke('Damp', () => charango.damp()),
    create('button', {
      textContent: 'Make all true',
      onclick: () => pegs.forEach(turn => turn(0)),
    }),
  );
}
