import { createContext, use } from 'react';

import type { Member } from '@/domain/member';

export interface Family {
  members: Member[];
  selectedMember: Member;
  selectMember: (memberId: string) => void;
}

export const FamilyContext = createContext<Family | null>(null);

/** Available on every route under `app/(main)`, where at least one member exists. */
export function useFamily(): Family {
  const family = use(FamilyContext);
  if (family === null) throw new Error('useFamily needs a FamilyContext above it');
  return family;
}
