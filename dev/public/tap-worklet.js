/** Passes the microphone to the page in batches and plays a given sound, on one frame count. */
class Tap extends AudioWorkletProcessor {
  frame = 0;
  batch = null;
  waiting = null;
  playing = new Float32Array(0);

  constructor() {
    super();
    this.port.onmessage = ({ data }) => (this.waiting = data);
  }

  process([[input]], [[output]]) {
    if (this.waiting) {
      [this.playing, this.waiting] = [this.waiting, null];
      this.port.postMessage({ playedAt: this.frame });
    }
    output.fill(0).set(this.playing.subarray(0, output.length));
    this.playing = this.playing.subarray(output.length);

    this.batch ??= new Float32Array(output.length * Math.ceil(sampleRate / 32 / output.length));
    const offset = this.frame % this.batch.length;
    if (input) this.batch.set(input, offset);
    else this.batch.fill(0, offset);
    this.frame += output.length;
    if (this.frame % this.batch.length === 0) {
      this.port.postMessage({ samples: this.batch, firstFrame: this.frame - this.batch.length });
    }
    return true;
  }
}

registerProcessor('tap', Tap);
