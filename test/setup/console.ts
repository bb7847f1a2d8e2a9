import { format } from 'node:util';

const messages: string[] = [];

function recordMessage(...parameters: unknown[]): void {
  messages.push(format(...parameters));
}

console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
  }
});
