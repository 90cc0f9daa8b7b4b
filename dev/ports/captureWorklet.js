/** Posts the microphone's samples, about as many at a time as a phone does. */
const CHUNK = 1024;

registerProcessor(
  'capture',
  class extends AudioWorkletProcessor {
    chunk = new Float32Array(CHUNK);
    filled = 0;

    constructor() {
      super();
      // Each start drops what the one before left over.
      this.port.onmessage = () => {
        this.filled = 0;
      };
    }

    process([[samples]]) {
      if (samples) {
        this.chunk.set(samples, this.filled);
        this.filled = (this.filled + samples.length) % CHUNK;
        if (this.filled === 0) {
          this.port.postMessage(this.chunk);
        }
      }
      return true;
    }
  },
);
