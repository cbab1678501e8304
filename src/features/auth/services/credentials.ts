import { z } from 'zod';

export const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+$/),
  password: z.string().min(1),
});

export type Credentials = z.infer<typeof credentialsSchema>;
