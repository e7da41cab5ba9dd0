type Category = 'changes' | 'outcomes' | 'faults' | 'refusals' | 'verified';

/** Counts what the runs exercised, so that a vacuous run is visible. */
export class Summary {
  readonly counts: Record<Category, Record<string, number>> = {
    changes: {},
    outcomes: {},
    faults: {},
    refusals: {},
    verified: {},
  };

  countEvent(category: Category, name: string) {
    this.counts[category][name] = (this.counts[category][name] ?? 0) + 1;
  }

  formatCounts() {
    const lines = Object.entries(this.counts).map(([category, counts]) => {
      const entries = Object.entries(counts).sort();
      const total = entries.reduce((sum, [, count]) => sum + count, 0);
      const details = entries.map(([name, count]) => `${name} ${count}`);
      return `${category} (${total}): ${details.join(', ')}`;
    });
    return lines.join('\n');
  }
}
