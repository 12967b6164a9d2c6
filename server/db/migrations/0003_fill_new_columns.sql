UPDATE users SET row_count = held.count FROM (
  SELECT user_id, count(*) FROM (
    SELECT user_id FROM achievements
    UNION ALL SELECT user_id FROM allocations
    UNION ALL SELECT user_id FROM bank_accounts
    UNION ALL SELECT user_id FROM bank_payees
    UNION ALL SELECT user_id FROM bank_rows
    UNION ALL SELECT user_id FROM bill_payments
    UNION ALL SELECT user_id FROM bills
    UNION ALL SELECT user_id FROM detected_subscriptions
    UNION ALL SELECT user_id FROM encouragements
    UNION ALL SELECT user_id FROM family_news
    UNION ALL SELECT user_id FROM game_settings
    UNION ALL SELECT user_id FROM goal_contributions
    UNION ALL SELECT user_id FROM goals
    UNION ALL SELECT user_id FROM gross_incomes
    UNION ALL SELECT user_id FROM incomes
    UNION ALL SELECT user_id FROM own_handles
    UNION ALL SELECT user_id FROM people
    UNION ALL SELECT user_id FROM plan_statuses
    UNION ALL SELECT user_id FROM played_celebrations
    UNION ALL SELECT user_id FROM profiles
    UNION ALL SELECT user_id FROM recurring_splits
    UNION ALL SELECT user_id FROM repayments
    UNION ALL SELECT user_id FROM roth_contributions
    UNION ALL SELECT user_id FROM split_settings
    UNION ALL SELECT user_id FROM tab_items
    UNION ALL SELECT user_id FROM transactions
    UNION ALL SELECT user_id FROM transfers
  ) owned GROUP BY user_id
) held WHERE id = held.user_id;
