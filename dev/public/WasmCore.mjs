/** In the order of `EngineMode` in EngineCore.h. */
const ENGINE_MODES = ['duplex', 'input', 'output'];
const OUTPUT_CHANNEL_COUNT = 2;

/** One `EngineCore`, in its own instance of core.wasm. dev/wasm/exports.cpp is the other side. */
export class WasmCore {
  #exports;

  constructor(wasmModule, sampleRate, mode) {
    this.#exports = new WebAssembly.Instance(wasmModule).exports;
    this.#exports._initialize();
    this.#exports.createCore(sampleRate, ENGINE_MODES.indexOf(mode));
  }

  /** `values` is the result of `packOutputConfig`. */
  setOutputConfig(values) {
    const address = this.#exports.allocateConfig(values.length);
    this.#createView(Float64Array, address, values.length).set(values);
    this.#exports.setOutputConfig();
  }

  /** Returns the left channel, which equals the right. `input` may be shorter than `frameCount`. */
  process(input, frameCount = input.length) {
    this.#writeSamples(input);
    const address = this.#exports.process(frameCount);
    const stereo = this.#createView(Float32Array, address, frameCount * OUTPUT_CHANNEL_COUNT);
    const left = new Float32Array(frameCount);
    for (let frame = 0; frame < frameCount; frame++) {
      left[frame] = stereo[frame * OUTPUT_CHANNEL_COUNT];
    }
    return left;
  }

  /** Returns false while an earlier sound has yet to begin. */
  play(samples) {
    this.#writeSamples(samples);
    return Boolean(this.#exports.play());
  }

  /** Null until the last sound given to `play` has begun. */
  getSoundStartFrame() {
    const frame = this.#exports.getSoundStartFrame();
    return frame < 0 ? null : frame;
  }

  /** The input since the last call. */
  takeInput() {
    const address = this.#exports.takeInput();
    return {
      samples: this.#createView(Float32Array, address, this.#exports.getBatchLength()).slice(),
      firstFrame: this.#exports.getBatchFirstFrame(),
      glitches: this.#exports.getGlitchCount(),
    };
  }

  getFramesRendered() {
    return this.#exports.getFramesRendered();
  }

  hasFeedbackFault() {
    return Boolean(this.#exports.hasFeedbackFault());
  }

  fadeOut() {
    this.#exports.fadeOut();
  }

  #writeSamples(samples) {
    const address = this.#exports.allocateSamples(samples.length);
    this.#createView(Float32Array, address, samples.length).set(samples);
  }

  /** A view must not be kept: any call that grows the memory detaches it. */
  #createView(ArrayType, address, length) {
    return new ArrayType(this.#exports.memory.buffer, address, length);
  }
}
