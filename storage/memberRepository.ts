import { MAX_MEMBER_COUNT, type Member } from '@/domain/member';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

export interface MemberRepository {
  list(): Promise<Member[]>;
  /** Inserts or updates. Rejects when `member` would be the eleventh. */
  save(member: Member): Promise<void>;
  /** Also deletes the member's readings, reminders and doses. */
  delete(memberId: string): Promise<void>;
}

const table = defineTable(
  'members',
  ['id'],
  ['name', 'birthDate', 'sex', 'heightCm', 'avatar', 'photoBase64', 'sortIndex', 'createdAt', 'updatedAt'],
);

export function createMemberRepository(executor: SqlExecutor): MemberRepository {
  return {
    list: () => executor.query<Member>(`${table.selectSql} ORDER BY sort_index, created_at`),

    async save(member) {
      const otherMembers = await executor.query('SELECT id FROM members WHERE id <> ?', [member.id]);
      if (otherMembers.length >= MAX_MEMBER_COUNT) {
        throw new RangeError(`The member count cannot exceed ${MAX_MEMBER_COUNT}`);
      }
      await table.upsert(executor, [member]);
    },

    async delete(memberId) {
      await executor.run('DELETE FROM members WHERE id = ?', [memberId]);
    },
  };
}
