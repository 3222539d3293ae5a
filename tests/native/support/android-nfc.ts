import { Antenna } from "./antenna";

/** Behaves as NfcManager.java of react-native-nfc-manager 4.3 does, over Android's reader mode. */
export class AndroidNfc extends Antenna {
  enabled = true;
  has_activity = true;
  has_settings_page = true;
  settings_opened = 0;
  /** The flags that reader mode is on with, or null. */
  reader_flags = null;
  /** Cards that the system's own tag screen took, for want of reader mode. */
  system_screens = 0;
  #hears_adapter = false;
  #last_discovered = null;
  #connected = null;

  /** Lays a card on the phone. Android reports it once, however long it stays. */
  present(card) {
    this.card = card;
    this.queue(() => this.#discover());
  }

  switchNfc(on) {
    this.queue(() => {
      this.enabled = on;
      this.reader_flags = null;
      this.#last_discovered = null;
      for (const state of on ? ["turning_on", "on"] : ["turning_off", "off"])
        if (this.#hears_adapter) this.emit("StateChanged", { state });
    });
  }

  /** The system reclaims the activity while the app's JavaScript lives on. */
  destroyActivity() {
    this.reader_flags = this.#last_discovered = this.#connected = null;
    this.#hears_adapter = false;
  }

  /** No card is connected. */
  get idle() {
    return this.#connected === null;
  }

  #discover() {
    if (!this.enabled || !this.card) return;
    if (this.reader_flags === null) return void this.system_screens++;
    this.#last_discovered = this.card;
    this.emit("DiscoverTag", { id: this.card.uid, techTypes: ["android.nfc.tech.NfcA"] });
  }

  native = {
    isSupported: (_tech, done) =>
      this.has_activity ? done(null, this.has_hardware) : done("fail to get current activity"),
    isEnabled: (done) => done(null, this.has_hardware && this.enabled),
    start: (done) => {
      if (!this.has_hardware) return done("no nfc support");
      if (!this.has_activity) return done("fail to get current activity");
      this.#hears_adapter = true;
      done();
    },
    goToNfcSetting: (done) => {
      if (this.has_settings_page) this.settings_opened++;
      done(null, this.has_settings_page);
    },
    registerTagEvent: (options, done) => {
      const starts = this.reader_flags === null && this.enabled && options.isReaderModeEnabled;
      if (starts) this.reader_flags = options.readerModeFlags;
      done();
      if (starts) this.#discover();
    },
    unregisterTagEvent: (done) => {
      this.reader_flags = null;
      done();
      this.#discover();
    },
    connect: async (techs, done) => {
      if (this.#connected) return done("You can only issue one request at a time");
      if (!this.#last_discovered) return done("no reference available");
      if (!techs.includes("NfcA") || !(await this.select(this.#last_discovered)))
        return done("unsupported tag api");
      this.#connected = this.#last_discovered;
      done(null, null);
    },
    cancelTechnologyRequest: (done) => {
      this.#connected = null;
      done();
    },
    getTag: (_read_ndef, done) =>
      this.#connected ? done(null, { id: this.#connected.uid }) : done("no tech request available"),
    transceive: async (bytes, done) => {
      if (!this.#connected) return done("no tech request available");
      const reply = this.enabled && (await this.exchange(this.#connected, bytes));
      return reply ? done(null, reply) : done("transceive fail");
    },
  };
}
