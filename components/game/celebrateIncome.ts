export function celebrateIncome(incomeId: string): void {}
