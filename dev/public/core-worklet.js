import { WasmCore } from './WasmCore.mjs';

const REPORTS_PER_SECOND = 30;
const NO_INPUT = new Float32Array(0);

/** Runs the audio core. dev/audio/browser.ts declares the messages in both directions. */
class CoreProcessor extends AudioWorkletProcessor {
  #core;
  #isSoundPending = false;
  #framesUntilReport = 0;

  constructor({ processorOptions: { wasmModule, mode } }) {
    super();
    this.#core = new WasmCore(wasmModule, sampleRate, mode);
    this.port.onmessage = ({ data }) => this.#handleCommand(data);
  }

  process([[input = NO_INPUT]], [[output]]) {
    output.set(this.#core.process(input, output.length));
    if (this.#isSoundPending) {
      this.#isSoundPending = false;
      this.port.postMessage({ type: 'soundStart', frame: this.#core.getSoundStartFrame() });
    }
    this.#framesUntilReport -= output.length;
    if (this.#framesUntilReport <= 0) {
      this.#framesUntilReport += sampleRate / REPORTS_PER_SECOND;
      this.#postStatus();
    }
    return true;
  }

  #handleCommand(command) {
    if (command.type === 'config') this.#core.setOutputConfig(command.values);
    if (command.type === 'play' && this.#core.play(command.samples)) this.#isSoundPending = true;
    if (command.type === 'fadeOut') this.#core.fadeOut();
  }

  #postStatus() {
    this.port.postMessage({
      type: 'status',
      frame: this.#core.getFramesRendered(),
      input: this.#core.takeInput(),
      hasFeedbackFault: this.#core.hasFeedbackFault(),
    });
  }
}

registerProcessor('core', CoreProcessor);
