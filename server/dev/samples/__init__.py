"""Generators of sample files for the seed, the tests and the benchmarks."""
