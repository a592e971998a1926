import { COACH_TIMEOUT_MS } from '@/lib/coachRequest';
import { resolveLanguage, type Language } from '@/lib/language';
import { CoachRateLimitError, type CoachClient } from '@/services/coachClient';

export const FAKE_COACH_MODES = {
  reply: { label: 'Reply', delayMs: 600, createError: null },
  delay: { label: 'Delay', delayMs: 8000, createError: null },
  timeout: {
    label: 'Time out',
    delayMs: COACH_TIMEOUT_MS,
    createError: () => new Error(`No reply within ${COACH_TIMEOUT_MS} ms`),
  },
  networkError: {
    label: 'Network failure',
    delayMs: 300,
    createError: () => new Error('Network request failed'),
  },
  serverError: {
    label: 'Server error',
    delayMs: 300,
    createError: () => new Error('Expected status 200, received 502'),
  },
  rateLimit: { label: 'Rate limit', delayMs: 300, createError: () => new CoachRateLimitError() },
} as const;

export type FakeCoachMode = keyof typeof FAKE_COACH_MODES;

export const SAMPLE_REPLIES: Record<Language, string> = {
  en: 'This is a sample reply, as no coach server is connected.\n\nA hard moment doesn’t undo anything. Give [child] a little space, then try: “The potty is here when your body needs it.”',
  es: 'Esta es una respuesta de ejemplo, porque no hay ningún servidor conectado.\n\nUn momento difícil no borra lo aprendido. Dale a [child] un poco de espacio y luego prueba: «El orinal está aquí para cuando lo necesites».',
  fr: 'Ceci est un exemple de réponse, car aucun serveur n’est connecté.\n\nUn moment difficile n’efface rien. Laissez [child] souffler un peu, puis essayez\u00a0: «\u00a0Le pot est là quand ton corps en a besoin.\u00a0»',
  nl: 'Dit is een voorbeeldantwoord, want er is geen server verbonden.\n\nEen lastig moment maakt niets ongedaan. Geef [child] even de ruimte en probeer dan: ‘Het potje staat klaar als je het nodig hebt.’',
};

function waitUnlessAborted(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted by its signal'));
    });
  });
}

export function createFakeCoachClient(getMode: () => FakeCoachMode): CoachClient {
  return {
    async send(request, signal) {
      const { delayMs, createError } = FAKE_COACH_MODES[getMode()];
      await waitUnlessAborted(delayMs, signal);
      if (createError) throw createError();
      return { text: SAMPLE_REPLIES[resolveLanguage([request.language])] };
    },
  };
}
