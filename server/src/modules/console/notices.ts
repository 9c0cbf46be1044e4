import { z } from 'zod';
import type { DecisionOutcome } from '../catalog/moderation.service.js';

interface Notice {
  text: string;
  isError?: boolean;
}

const NOTICE_BY_OUTCOME: Record<DecisionOutcome, Notice> = {
  approved: { text: 'Approved. Everyone can pick it now.' },
  merged: { text: 'Merged. That spelling now leads to the catalog name.' },
  rejected: { text: 'Rejected. It stays a private label for the people who asked.' },
  alreadyDecided: { text: 'That request has already been decided or withdrawn.', isError: true },
  unknownEntry: { text: "That name isn't in the catalog. Pick one from the list.", isError: true },
  sameEntry: { text: 'Those are the same entry. Pick another one.', isError: true },
};

/** Turns the `outcome` parameter of the redirect after a decision into its notice. */
export const noticeSchema = z
  .string()
  .optional()
  .transform(
    (outcome) => Object.entries(NOTICE_BY_OUTCOME).find(([name]) => name === outcome)?.[1],
  );
