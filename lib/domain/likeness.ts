/** A way in which two records agree. */
export type Likeness =
  | 'same_name'
  | 'like_name'
  | 'same_birth_date'
  | 'near_birth_date'
  | 'same_age'
  | 'near_age'
  | 'same_village'
  | 'same_phone'
  | 'same_id';
