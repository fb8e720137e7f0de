export interface TextRequest {
  instructions: string;
  prompt: string;
  maxResponseTokens: number;
}

export type TextFailure = 'tooLong' | 'unsupportedLanguage' | 'refused' | 'cancelled' | 'failed';
export type TextResult = { status: 'generated'; text: string } | { status: TextFailure };

/** The operating system's own language model. It runs on the device and sends nothing. */
export interface TextModel {
  /** False on unsupported hardware, and while the model is turned off or not yet installed. */
  isAvailable(): Promise<boolean>;
  /** Each call starts with an empty context. Aborting `signal` stops the generation. */
  generateText(request: TextRequest, signal: AbortSignal): Promise<TextResult>;
}
