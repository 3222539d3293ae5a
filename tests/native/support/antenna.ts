import { DeviceEventEmitter } from "react-native";

/** What the fakes of the NFC library's two native modules share. A card is a `Tag` of lib/tags/reader.ts. */
export class Antenna {
  has_hardware = true;
  card = null;
  /** The command bytes that reached a card. */
  commands = [];
  #thread = Promise.resolve();

  /** Native work runs in order, on one thread, and never inside the JavaScript call that asked for it. */
  queue(work) {
    this.#thread = this.#thread.then(work);
  }

  call(name, args) {
    this.queue(() => this.native[name](...args));
  }

  emit(event, body) {
    DeviceEventEmitter.emit(`NfcManager${event}`, body);
  }

  /** Takes the card off the phone. */
  lift() {
    this.card = null;
  }

  /** Selects a card, unless it has left. */
  async select(card) {
    if (!card || card !== this.card) return false;
    return card.reselect().then(
      () => true,
      () => false,
    );
  }

  /** The card's reply, or null for a refusal and a lost card alike. */
  async exchange(card, bytes) {
    if (card !== this.card) return null;
    this.commands.push(bytes);
    return card.transceive(Uint8Array.from(bytes)).then(
      (reply) => [...reply],
      () => null,
    );
  }
}
