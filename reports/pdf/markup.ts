import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

type Content = Markup | string | number | false | null | Content[];

function toSource(content: Content | undefined): string {
  if (content === undefined || content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(toSource).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

/** A template tag that escapes every inserted string, so that a name or a note can only be text. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: parts.reduce((source, part, index) => source + toSource(contents[index - 1]) + part) };
}
