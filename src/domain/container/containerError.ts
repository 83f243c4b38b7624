export type ContainerErrorReason = 'noVideoTrack' | 'malformed';

/** The bytes were read, but they do not describe a playable video track. */
export class ContainerError extends Error {
  override readonly name = 'ContainerError';
  readonly reason: ContainerErrorReason;

  constructor(message: string, reason: ContainerErrorReason = 'malformed') {
    super(message);
    this.reason = reason;
  }
}
