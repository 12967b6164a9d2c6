import type { Story } from '@/core/sample/story';

export function tabSample(story: Story): void {}
