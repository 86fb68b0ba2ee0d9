function getDayPeriod(hour: number): string {
  // The hours after midnight are still the evening's shift.
  if (hour < 4 || hour >= 17) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

/** "Good evening, Marcus" */
export function formatGreeting(displayName: string, nowMs: number): string {
  const [firstName] = displayName.split(" ");
  return `Good ${getDayPeriod(new Date(nowMs).getHours())}, ${firstName}`;
}
