import { Antenna } from "./antenna";

/** Core NFC's codes, as the library passes them on. */
export const ios_errors = {
  no_entitlement: "NFCError:2",
  radio_disabled: "NFCError:6",
  tag_lost: "NFCError:100",
  cancelled: "NFCError:200",
  timeout: "NFCError:201",
  busy: "NFCError:203",
};

/** Behaves as RNNfcManager.swift of react-native-nfc-manager 4.3 does, over Core NFC's sheet. */
export class IosNfc extends Antenna {
  /** The sheet on screen, or null. */
  sheet = null;
  /** Every sheet that was shown: its last `message`, and the `error` that it closed with. */
  sheets = [];
  /** Each of these, in turn, fails a new session before its sheet shows. */
  refusals = [];
  /** How long a sheet takes to slide away. */
  dismissal_ms = 0;
  #cover;
  #request = null;
  #connected = null;
  #invalidated = null;

  /** `cover` is told when a sheet covers the app, and when it has gone. */
  constructor(cover) {
    super();
    this.#cover = cover;
  }

  /** Lays a card on the phone. Each new poll finds it again. */
  present(card) {
    this.card = card;
    this.queue(() => this.#poll());
  }

  /** The user presses the sheet's Cancel, or the system ends the session. */
  dismiss(error = ios_errors.cancelled) {
    this.queue(() => this.#close(error));
  }

  /** No sheet is open. */
  get idle() {
    return this.sheet === null;
  }

  async #poll() {
    if (!this.#request || this.#invalidated || !(await this.select(this.card))) return;
    const request = this.#request;
    this.#request = null;
    this.#connected = this.card;
    request(null, "mifare");
  }

  #close(error) {
    const [request, invalidated] = [this.#request, this.#invalidated];
    this.sheet = this.#request = this.#connected = this.#invalidated = null;
    request?.(error);
    invalidated?.();
    // Events take another road than callbacks, and may arrive after the next request has been made.
    setTimeout(() => this.emit("SessionClosed", { error }));
    this.#cover(false);
  }

  #invalidate(done) {
    if (this.#invalidated) return done("Duplicated registration");
    this.#invalidated = done;
    this.#connected = null;
    setTimeout(() => this.dismiss(), this.dismissal_ms);
  }

  native = {
    isSupported: (tech, done) => done(null, this.has_hardware && ["", "Ndef", "mifare"].includes(tech)),
    requestTechnology: (techs, options, done) => {
      if (this.sheet) return done("Duplicated registration");
      if (!techs.includes("mifare")) throw new Error("This sheet would never match a wristband");
      this.#request = done;
      if (this.refusals.length > 0) return this.#close(this.refusals.shift());
      this.sheet = { message: options.alertMessage };
      this.sheets.push(this.sheet);
      this.#cover(true);
      return this.#poll();
    },
    restartTechnologyRequest: (done) => {
      if (!this.sheet) return done("No active registration");
      if (this.#request) return done("Duplicated registration");
      this.#connected = null;
      this.#request = done;
      return this.#poll();
    },
    cancelTechnologyRequest: (done) => (this.sheet ? this.#invalidate(done) : done("Not even registered")),
    invalidateSessionWithError: (message, done) => {
      if (!this.sheet) return done("No active session");
      this.sheet.error = message;
      this.#invalidate(done);
    },
    setAlertMessage: (message, done) => {
      if (!this.sheet) return done("Not even registered");
      this.sheet.message = message;
      done();
    },
    isTagSessionAvailable: (done) => done(null, this.sheet !== null),
    getTag: (_read_ndef, done) => {
      if (!this.sheet) return done("No session available");
      done(null, this.#connected ? { tech: "mifare", id: this.#connected.uid } : {});
    },
    sendMifareCommand: async (bytes, done) => {
      if (!this.sheet) return done("Not even registered");
      if (!this.#connected) return done("Not connected");
      const reply = await this.exchange(this.#connected, bytes);
      return reply ? done(null, reply) : done(ios_errors.tag_lost);
    },
  };
}
