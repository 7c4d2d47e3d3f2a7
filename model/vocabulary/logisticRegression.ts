const EPOCH_COUNT = 30;
const INITIAL_LEARNING_RATE = 0.1;
const L2_PENALTY = 5;
const MIN_FEATURE_COUNT = 6;

export interface Sample {
  features: readonly string[];
  isPositive: boolean;
}

/** The weight of each frequent feature, by stochastic gradient descent in the order of `samples`. */
export function fitLogisticRegression(samples: readonly Sample[]): Map<string, number> {
  const parameters = new Map<string, { weight: number; count: number }>();
  for (const feature of samples.flatMap(({ features }) => features)) {
    parameters.set(feature, { weight: 0, count: (parameters.get(feature)?.count ?? 0) + 1 });
  }
  for (const [feature, { count }] of parameters) {
    if (count < MIN_FEATURE_COUNT) parameters.delete(feature);
  }
  const rows = samples.map(({ features, isPositive }) => ({
    activeParameters: features.flatMap((feature) => parameters.get(feature) ?? []),
    target: Number(isPositive),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { activeParameters, target } of rows) {
      const logOdds = activeParameters.reduce((sum, { weight }) => sum + weight, 0);
      const error = 1 / (1 + Math.exp(-logOdds)) - target;
      for (const parameter of activeParameters) {
        // Dividing by `count` applies the penalty once an epoch.
        parameter.weight -= learningRate * (error + (L2_PENALTY * parameter.weight) / parameter.count);
      }
    }
  }
  return new Map([...parameters].map(([feature, { weight }]) => [feature, weight]));
}
