import { z } from "zod";

export type FieldRules = { isRequired: boolean; minimum?: number; maximum?: number; isInteger?: boolean };

const unwrapSchema = (schema: z.core.$ZodType): z.core.$ZodType =>
  schema instanceof z.ZodOptional || schema instanceof z.ZodNullable ? unwrapSchema(schema.unwrap()) : schema;

/** Returns the schema of the field at the dotted `path` of `formSchema`. */
export const findFieldSchema = (formSchema: z.core.$ZodType, path: string): z.core.$ZodType =>
  path.split(".").reduce((parentSchema, key) => {
    const schema = unwrapSchema(parentSchema);
    if (schema instanceof z.ZodArray) return schema.element;
    if (schema instanceof z.ZodObject && key in schema.shape) return schema.shape[key] as z.core.$ZodType;
    throw new Error(`formSchema has no field at path "${path}"`);
  }, formSchema);

/** Reads an input's rules from `fieldSchema`, so that they are declared once for the form and the server. */
export const getFieldRules = (fieldSchema: z.core.$ZodType): FieldRules => {
  const schema = unwrapSchema(fieldSchema);
  const isRequired = schema === fieldSchema;
  if (!(schema instanceof z.ZodNumber)) return { isRequired };
  const getLimit = (limit: number | null): number | undefined =>
    limit !== null && Number.isFinite(limit) ? limit : undefined;
  return {
    isRequired,
    minimum: getLimit(schema.minValue),
    maximum: getLimit(schema.maxValue),
    isInteger: schema.format === "safeint",
  };
};
