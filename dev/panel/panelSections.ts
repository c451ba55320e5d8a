import type { DevLoggerControls, DevLoggerState } from '../fakeLogger/createDevLogger';
import { FIRMWARE_FAULTS } from '../fakeLogger/FakeFirmware';
import { type FakeLoggerSettings, TRANSFER_FAULT_TYPES } from '../fakeLogger/fakeLoggerSettings';
import type { ScriptSource } from '../fakeLogger/loggerScripts';
import { STREAM_SCRIPTS, type StreamScriptName } from '../simulator/scripts';

export interface PanelAction {
  label: string;
  isSelected?: boolean;
  run(): void;
}

export interface PanelSection {
  title: string;
  actions: PanelAction[];
}

export interface PanelContext {
  controls: DevLoggerControls;
  state: DevLoggerState;
  /** The script that "Play" and "Store" use. */
  source: ScriptSource;
  fileName: string | null;
  faultSeq: number;
  selectScript(source: ScriptSource): void;
  pickFile(): void;
  setFaultSeq(seq: number): void;
}

const SCRIPT_NAMES = Object.keys(STREAM_SCRIPTS) as StreamScriptName[];
const FAULT_SEQS = [1, 8, 20, 40, 60];

const SWITCHES = [
  'isPermissionGranted',
  'isBluetoothSupported',
  'isBluetoothOn',
  'failsScans',
  'isInRange',
  'acceptsConnections',
  'recordsAutomatically',
] as const;

const CHOICES: { [Key in keyof FakeLoggerSettings]?: readonly FakeLoggerSettings[Key][] } = {
  playbackRate: [1, 2, 4, 10, 30, 100],
  batteryPct: [100, 82, 35, 20, 5],
  protocolExtensions: ['supported', 'refused', 'ignored'],
  gpsFix: ['3d', '2d', 'none'],
  reservedStoragePct: [0, 65, 90, 100],
  bandwidthBytesPerS: [4000, 20_000, 60_000, 600_000],
  roundTripMs: [30, 60, 300],
  mtuBytes: [23, 185, 247],
  firmwareFault: [null, ...FIRMWARE_FAULTS],
};

export function createPanelSections(context: PanelContext): PanelSection[] {
  const [playbackRateSection, ...otherChoiceSections] = createChoiceSections(context);
  return [
    ...createScriptSections(context),
    playbackRateSection!,
    createLinkSection(context),
    ...createTransferFaultSections(context),
    ...otherChoiceSections,
  ];
}

function createScriptSections(context: PanelContext): PanelSection[] {
  const { controls, state, source, fileName } = context;
  const scriptActions = SCRIPT_NAMES.map((name) => ({
    label: name,
    isSelected: 'name' in source && source.name === name,
    run: () => context.selectScript({ name }),
  }));
  const fileAction = {
    label: fileName ?? 'Pick a .jsonl file…',
    isSelected: 'jsonLines' in source,
    run: context.pickFile,
  };

  function playScript(): void {
    controls.loadScript(source);
    controls.playScript();
  }

  return [
    { title: 'Script', actions: [...scriptActions, fileAction] },
    {
      title: 'Use the script',
      actions: [
        { label: 'Play', isSelected: state.isPlaying, run: playScript },
        { label: 'Stop', run: controls.stopScript },
        {
          label: 'Store',
          run: () => controls.storeSession({ ...source, startedAtMs: Date.now() }),
        },
        {
          label: 'Store in 80 chunks',
          run: () => controls.storeSession({ ...source, chunkCount: 80 }),
        },
        {
          label: 'Store dated 1980',
          run: () => controls.storeSession({ ...source, startedAtMs: Date.UTC(1980, 0, 6) }),
        },
      ],
    },
  ];
}

function createLinkSection({ controls, state }: PanelContext): PanelSection {
  const switchActions = SWITCHES.map((key) => ({
    label: key,
    isSelected: state[key],
    run: () => controls.configure({ [key]: !state[key] }),
  }));
  return {
    title: 'Link and logger',
    actions: [
      ...switchActions,
      { label: 'Drop the link', run: controls.dropLink },
      { label: 'Restart', run: controls.restartLogger },
      { label: 'Send a malformed line', run: () => controls.sendText('{"t":12,"lat":\n') },
    ],
  };
}

function createTransferFaultSections(context: PanelContext): PanelSection[] {
  const { controls, state, faultSeq } = context;
  const seqActions = FAULT_SEQS.map((seq) => ({
    label: String(seq),
    isSelected: seq === faultSeq,
    run: () => context.setFaultSeq(seq),
  }));
  const faultActions = TRANSFER_FAULT_TYPES.map((type) => {
    const otherFaults = state.transferFaults.filter(
      (fault) => fault.type !== type || fault.seq !== faultSeq,
    );
    const isSelected = otherFaults.length < state.transferFaults.length;
    const transferFaults = isSelected ? otherFaults : [...otherFaults, { type, seq: faultSeq }];
    return { label: type, isSelected, run: () => controls.configure({ transferFaults }) };
  });
  return [
    { title: 'Chunk of the next sync fault', actions: seqActions },
    { title: `Sync faults at chunk ${faultSeq}`, actions: faultActions },
  ];
}

function createChoiceSections({ controls, state }: PanelContext): PanelSection[] {
  return Object.entries(CHOICES).map(([key, values]) => ({
    title: key,
    actions: values.map((value) => ({
      label: String(value ?? 'none'),
      isSelected: state[key as keyof FakeLoggerSettings] === value,
      run: () => controls.configure({ [key]: value }),
    })),
  }));
}
