from kastl.cli import cli

cli(prog_name="kastl")
