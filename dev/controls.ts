import type { BrowserMicrophone, Source } from './ports/BrowserMicrophone';
import type { BrowserSystem } from './ports/BrowserSystem';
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
  const charango = new VirtualCharango(microphone);

  function choose(source: Source): void {
    element(`#source [value=${source}]`).checked = true;
    if (microphone.source !== source) {
      // As on a phone, where access changes while the app is away.
      system.emit('background');
      microphone.source = source;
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

  charango.cents.forEach((cents, string) => {
    const reading = create('span', { textContent: `${cents} ¢` });
    const peg = create('input', {
      type: 'range',
      min: '-150',
      max: '150',
      value: String(cents),
      ariaLabel: `Peg ${string + 1}`,
    });
    peg.oninput = () => {
      charango.turn(string, peg.valueAsNumber);
      reading.textContent = `${peg.value} ¢`;
    };
    const pluck = create('button', {
      textContent: `Pluck ${string + 1}`,
      onclick: () => playVirtually(() => charango.pluck(string)),
    });
    element('#strings').appendChild(create('div')).append(pluck, peg, reading);
  });
}
