import type { Command, CommandParameters, RefusalCode } from '@/logger/commands';

/** The reply without its `requestId`; null when the command has none. */
export type CommandResult = object | null;

export type CommandHandlers<Name extends Command = Command> = {
  [Key in Name]: (parameters: CommandParameters[Key]) => CommandResult;
};

export function createRefusal(errorCode: RefusalCode): CommandResult {
  return { errorCode };
}
