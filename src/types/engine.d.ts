// Globals that Hermes and React Native provide but do not declare.
declare function btoa(bytes: string): string;
declare function atob(base64: string): string;
declare const performance: { now(): number };
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
