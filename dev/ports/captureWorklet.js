/** Posts the microphone's samples, about as many at a time as a phone does. */
const CHUNK = 1024;

registerProcessor(
  'capture',
  class extends AudioWorkletProcessor {
    chunk = new Float32Array(CHUNK);
    filled = 0;
    heard = false;

    process([[samples]]) {
      if (!samples) {
        return !this.heard;
      }
      this.heard = true;
      this.chunk.set(samples, this.filled);
      this.filled = (this.filled + samples.length) % CHUNK;
      if (this.filled === 0) {
        this.port.postMessage(this.chunk);
      }
      return true;
    }
  },
);
