export interface TextGenerator {}

export function createChatTextGenerator(_model: { url: string; name: string }): TextGenerator {
  return {};
}
