/** 0 before `startS`, 1 after `startS + durationS`, and linear in between. */
export function getProgress(
  timeS: number,
  startS: number,
  durationS: number,
): number {
  return Math.min(1, Math.max(0, (timeS - startS) / durationS));
}

export function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 3;
}

export function easeInOut(progress: number): number {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

export function interpolate(
  from: number,
  to: number,
  progress: number,
): number {
  return from + (to - from) * progress;
}
