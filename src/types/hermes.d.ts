// Globals that Hermes provides and React Native's type declarations omit.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare function atob(base64: string): string;
declare function btoa(byteString: string): string;
