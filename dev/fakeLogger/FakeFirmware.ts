import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';

import { type CommandHandlers, type CommandResult, createRefusal } from './commandHandlers';
import type { SettingsStore } from './fakeLoggerSettings';

export const FIRMWARE_FAULTS = [
  /** `beginFirmwareUpload` is refused. */
  'beginRefused',
  /** The link drops halfway through the upload, and the app resumes it. */
  'uploadDisconnect',
  /** A flash write fails halfway through the upload. */
  'uploadRefused',
  /** The stored image does not match its SHA-256, so `installFirmware` is refused. */
  'installRefused',
  /** The bootloader rejects the signature and starts the old image. */
  'signatureRejected',
  /** The new image resets before it is confirmed, and the bootloader reverts. */
  'resetBeforeConfirm',
  /** `confirmFirmware` is refused, and the logger restarts with the old image. */
  'confirmRefused',
] as const;

export type FirmwareFault = (typeof FIRMWARE_FAULTS)[number];

const MIN_BATTERY_PCT = 30;
const IMAGE_MAGIC = 0x96f3b83d;
const IMAGE_HEADER_BYTES = 32;
const IMAGE_VERSION_OFFSET = 20;

export interface FirmwareHost {
  settings: SettingsStore;
  isRecording(): boolean;
  dropLink(): void;
  /** Restarts once the reply to the current command has had time to arrive. */
  scheduleRestart(): void;
}

interface Upload {
  sha256: string;
  bytes: Uint8Array;
  offsetBytes: number;
}

/** The two image slots and the test-then-confirm behaviour of MCUboot. */
export class FakeFirmware {
  private upload: Upload | null = null;
  private stagedVersion: string | null = null;
  private unconfirmedVersion: string | null = null;

  readonly handlers: CommandHandlers<
    'beginFirmwareUpload' | 'writeFirmwareChunk' | 'installFirmware' | 'confirmFirmware'
  > = {
    beginFirmwareUpload: ({ sizeBytes, sha256 }) =>
      this.checkPreconditions() ?? this.beginUpload(sizeBytes, sha256),
    writeFirmwareChunk: ({ offsetBytes, payload }) => this.writeChunk(offsetBytes, payload),
    installFirmware: () => this.checkPreconditions() ?? this.installImage(),
    confirmFirmware: () => this.confirmImage(),
  };

  constructor(
    private readonly host: FirmwareHost,
    private confirmedVersion: string,
  ) {}

  get version(): string {
    return this.unconfirmedVersion ?? this.confirmedVersion;
  }

  get isConfirmed(): boolean {
    return this.unconfirmedVersion === null;
  }

  /** Starts a staged image unconfirmed; otherwise reverts to the confirmed one. */
  handleBoot(): void {
    const isRejected = this.stagedVersion !== null && this.takeFault('signatureRejected');
    this.unconfirmedVersion = isRejected ? null : this.stagedVersion;
    this.stagedVersion = null;
  }

  private checkPreconditions(): CommandResult {
    if (this.host.isRecording()) return createRefusal('recording');
    const isBatteryLow = this.host.settings.getState().batteryPct < MIN_BATTERY_PCT;
    return isBatteryLow ? createRefusal('batteryLow') : null;
  }

  private beginUpload(sizeBytes: number, digest: string): CommandResult {
    if (this.takeFault('beginRefused')) return createRefusal('flashFailed');
    if (this.upload?.sha256 !== digest || this.upload.bytes.length !== sizeBytes) {
      this.upload = { sha256: digest, bytes: new Uint8Array(sizeBytes), offsetBytes: 0 };
    }
    return { offsetBytes: this.upload.offsetBytes };
  }

  private writeChunk(offsetBytes: number, payload: string): CommandResult {
    const { upload } = this;
    if (!upload) return createRefusal('noUpload');
    if (this.host.isRecording()) return createRefusal('recording');
    if (offsetBytes !== upload.offsetBytes) return { offsetBytes: upload.offsetBytes };

    const bytes = toByteArray(payload);
    const endOffsetBytes = offsetBytes + bytes.length;
    if (endOffsetBytes > upload.bytes.length) return createRefusal('invalidParameters');
    const isPastHalf = endOffsetBytes > upload.bytes.length / 2;
    if (isPastHalf && this.takeFault('uploadRefused')) return createRefusal('flashFailed');
    if (isPastHalf && this.takeFault('uploadDisconnect')) {
      this.host.dropLink();
      return null;
    }
    upload.bytes.set(bytes, offsetBytes);
    upload.offsetBytes = endOffsetBytes;
    return { offsetBytes: endOffsetBytes };
  }

  private installImage(): CommandResult {
    const { upload } = this;
    if (!upload || upload.offsetBytes < upload.bytes.length) return createRefusal('noUpload');
    this.upload = null;
    const isIntact = bytesToHex(sha256(upload.bytes)) === upload.sha256;
    const version = readImageVersion(upload.bytes);
    if (this.takeFault('installRefused') || !isIntact || version === null) {
      return createRefusal('imageInvalid');
    }
    this.stagedVersion = version;
    this.host.scheduleRestart();
    return {};
  }

  private confirmImage(): CommandResult {
    if (this.unconfirmedVersion === null) return {};
    if (this.takeFault('resetBeforeConfirm')) {
      this.host.scheduleRestart();
      return null;
    }
    if (this.takeFault('confirmRefused')) {
      this.host.scheduleRestart();
      return createRefusal('flashFailed');
    }
    this.confirmedVersion = this.unconfirmedVersion;
    this.unconfirmedVersion = null;
    return {};
  }

  private takeFault(fault: FirmwareFault): boolean {
    const isActive = this.host.settings.getState().firmwareFault === fault;
    if (isActive) this.host.settings.setState({ firmwareFault: null });
    return isActive;
  }
}

function readImageVersion(image: Uint8Array): string | null {
  const view = new DataView(image.buffer);
  if (image.length < IMAGE_HEADER_BYTES || view.getUint32(0, true) !== IMAGE_MAGIC) return null;
  const major = view.getUint8(IMAGE_VERSION_OFFSET);
  const minor = view.getUint8(IMAGE_VERSION_OFFSET + 1);
  const revision = view.getUint16(IMAGE_VERSION_OFFSET + 2, true);
  return `${major}.${minor}.${revision}`;
}
