import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

export const composer = (page) => page.getByRole('textbox', { name: 'Write a message' });
export const bubbles = (page) => page.getByRole('log').getByRole('article');

export async function say(page, text) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends messages as `user` without a screen, each after the one before was acknowledged. */
export async function sendAs(backend, user, conversationId, texts) {
  const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/ws`);
  const ask = (frame, isAnswer) =>
    new Promise((resolve, reject) => {
      socket.removeAllListeners('message').on('message', (bytes) => {
        const answer = JSON.parse(String(bytes));
        if (answer.type === 'error') reject(new Error(answer.message));
        if (isAnswer(answer)) resolve(answer);
      });
      socket.send(JSON.stringify(frame));
    });
  await once(socket, 'open');
  try {
    await ask({ type: 'auth', token: user.token }, ({ type }) => type === 'ready');
    for (const text of texts) {
      const id = randomUUID();
      await ask(
        { type: 'message:send', id, conversationId, text },
        ({ message }) => message?.id === id,
      );
    }
  } finally {
    socket.close();
  }
}

/** Records the notifications that the page raises, in `window.raised`, and still raises them. */
export function watchNotifications(page) {
  return page.evaluate(() => {
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.raised.push(this);
      }
    };
  });
}
