/** Example prices in baht, in the form of the `PLAN_PRICES` setting. */
export const DEV_PRICES = {
  plus: { month: 199, year: 1990 },
  pro: { month: 790, year: 7900 },
  max: { month: 2490, year: 24900 },
  engineer: { month: 4990, year: 49900 },
};
