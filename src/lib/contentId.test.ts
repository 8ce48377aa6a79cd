import { z } from 'zod';
import { createContentId } from './contentId';

describe('createContentId', () => {
  it('returns a valid UUID', () => {
    expect(z.uuid().safeParse(createContentId('content')).success).toBe(true);
  });

  it('keeps its output fixed, because stored ids derive from it', () => {
    expect(createContentId('content')).toBe('48c84ed8-c150-8657-8b81-0e410cfe05ce');
  });

  it('returns distinct ids for similar contents', () => {
    const ids = Array.from({ length: 20_000 }, (_, index) => createContentId(`entry ${index}`));
    expect(new Set(ids).size).toBe(ids.length);
  });
});
